export const en = {
  choose: 'Choose a station',
  search: 'Search stations',
  clear: 'Clear search',
  recent: 'Recent',
  notThe: 'not the {{mode}} station',
  walkTo: 'walk to {{stations}}',
  insteadOf: 'No KRL train stops at {{name}}. Use this station.',
  oneWay: 'trains towards {{station}} only',
  noneTitle: 'No station found',
  noneText: 'Check the spelling. Sambung covers KRL, MRT and LRT Jabodebek.',
  unavailable: 'Station unavailable',
  unavailableText: 'The current timetable no longer has this station.',
};

export const id: typeof en = {
  choose: 'Pilih stasiun',
  search: 'Cari stasiun',
  clear: 'Hapus pencarian',
  recent: 'Terakhir dipilih',
  notThe: 'bukan stasiun {{mode}}',
  walkTo: 'jalan kaki ke {{stations}}',
  insteadOf: 'KRL tidak berhenti di {{name}}. Gunakan stasiun ini.',
  oneWay: 'hanya kereta arah {{station}}',
  noneTitle: 'Stasiun tidak ditemukan',
  noneText: 'Periksa ejaannya. Sambung mencakup KRL, MRT, dan LRT Jabodebek.',
  unavailable: 'Stasiun tidak tersedia',
  unavailableText: 'Stasiun ini tidak ada lagi di jadwal yang berlaku.',
};
