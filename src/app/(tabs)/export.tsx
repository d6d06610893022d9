export { ExportScreen as default } from '@/components/export/export-screen'
