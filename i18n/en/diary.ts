export const diary = {
  title: 'Diary',
  empty: {
    title: 'The diary is empty',
    message: 'Each scan that you save appears here.',
    action: 'Try a scan',
  },
};
