export { AppTabs as default } from '@/components/shell/app-tabs'
