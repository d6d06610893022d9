export { UnknownLinkScreen as default } from '@/components/shell/unknown-link-screen'
