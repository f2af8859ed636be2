import RNPrint from 'react-native-print';
import type { PrintService } from '../services/PrintService';

export const systemPrintService: PrintService = {
  async printHtml(job) {
    // Both platforms resolve when the dialog is cancelled.
    await RNPrint.print(job);
  },
};
