export { RecapScreen as default } from '@/components/recap/recap-screen'
