export { ScanReceiptScreen as default } from '../../components/receipts/ScanReceiptScreen';
