import {chooseFile, createLocalFile} from '../chooseFile';

const EXTENSIONS_BY_KIND = {
  presentation: '.pdf,.jpg,.jpeg,.png,.ppt,.pptx,.doc,.docx,.xls,.xlsx',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx',
  agenda: '.json,.csv,.tsv,.txt,.xls,.xlsx',
};

export const documentPicker = {
  async pickDocument(kind) {
    const file = await chooseFile(EXTENSIONS_BY_KIND[kind]);
    return file ? {status: 'picked', file: createLocalFile(file)} : {status: 'cancelled'};
  },
};
