export const en = {
  title: 'Settings',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  language: 'Language',
  languageName: 'English',
  extraTime: 'Time at changes',
  extraTimeText: 'Add time to every change and walk, for luggage, children or a slower pace.',
  noExtra: 'Normal',
  extraMinutes: '+{{minutes}} min',
  about: 'About Sambung',
  version: 'Version {{version}}',
  tagline: 'Rail journeys across Greater Jakarta, with no signal needed.',
  independent:
    'Sambung is independent. We are not KAI Commuter, MRT Jakarta or LRT Jabodebek, and we do not speak for them.',
  privacy: 'Privacy',
  privacyText:
    'No account, no ads and no tracking. Your location is never stored or sent. Sambung goes online only to fetch timetables and the map, and to send feedback that you write.',
  credit: 'Data and licence',
  assets: 'Font: Pretendard (SIL OFL 1.1). Icons: Font Awesome Free (CC BY 4.0).',
};

export const id: typeof en = {
  title: 'Pengaturan',
  theme: 'Tema',
  system: 'Sistem',
  light: 'Terang',
  dark: 'Gelap',
  language: 'Bahasa',
  languageName: 'Bahasa Indonesia',
  extraTime: 'Waktu transit',
  extraTimeText: 'Tambah waktu tiap transit dan jalan kaki jika bawa barang, bawa anak, atau ingin santai.',
  noExtra: 'Normal',
  extraMinutes: '+{{minutes}} mnt',
  about: 'Tentang Sambung',
  version: 'Versi {{version}}',
  tagline: 'Perjalanan kereta se-Jabodetabek, tanpa perlu sinyal.',
  independent:
    'Sambung adalah aplikasi independen. Kami bukan KAI Commuter, MRT Jakarta, atau LRT Jabodebek, dan tidak mewakili mereka.',
  privacy: 'Privasi',
  privacyText:
    'Tanpa akun, iklan, atau pelacakan. Lokasi Anda tidak pernah disimpan atau dikirim. Sambung memakai internet hanya untuk mengunduh jadwal dan peta, serta mengirim masukan yang Anda tulis.',
  credit: 'Data dan lisensi',
  assets: 'Huruf: Pretendard (SIL OFL 1.1). Ikon: Font Awesome Free (CC BY 4.0).',
};
