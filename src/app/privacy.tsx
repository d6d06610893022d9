export { PrivacyScreen as default } from '@/components/settings/privacy-screen'
