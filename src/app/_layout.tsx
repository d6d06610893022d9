export { RecapApp as default } from '@/providers/recap-app'
