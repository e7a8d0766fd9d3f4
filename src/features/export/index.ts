export { ExportButton } from './components/ExportButton';
export { ReceiptButton } from './components/ReceiptButton';
