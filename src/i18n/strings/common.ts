export const en = {
  close: 'Close',
  back: 'Back',
  cancel: 'Cancel',
  retry: 'Try again',
  line: '{{system}} {{name}} Line',
  towards: 'Towards {{station}}',
  trainNo: 'Train {{number}}',
  estimated: 'These times are estimates (≈), not the operators’ timetable. Check the station’s board.',
  notSaved: 'Could not save this on your phone. Free some space and try again.',
  unreadable: 'Some saved data could not be read. It has not been erased.',
};

export const id: typeof en = {
  close: 'Tutup',
  back: 'Kembali',
  cancel: 'Batal',
  retry: 'Coba lagi',
  line: '{{system}} Lin {{name}}',
  towards: 'Arah {{station}}',
  trainNo: 'KA {{number}}',
  estimated: 'Waktu ini hanya perkiraan (≈), bukan jadwal resmi operator. Periksa papan jadwal di stasiun.',
  notSaved: 'Gagal menyimpan di ponsel. Kosongkan sebagian ruang, lalu coba lagi.',
  unreadable: 'Sebagian data tersimpan tidak terbaca. Data itu tidak dihapus.',
};
