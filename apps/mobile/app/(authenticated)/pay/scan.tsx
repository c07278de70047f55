export { BillScannerScreen as default } from '../../../components/pay/BillScannerScreen';
