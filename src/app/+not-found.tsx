export { UnknownLinkScreen as default } from '@/components/shell/fault-screens'
