export { ShareScreen as default } from '@/components/share/share-screen'
