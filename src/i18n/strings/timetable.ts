export const en = {
  title: 'Timetable',
  station: 'Station',
  from: 'Departures from {{time}}',
  line: 'Line',
  all: 'All',
  notLive: 'Times are not live',
  emptyTitle: 'See what leaves next',
  emptyText: 'Choose a station to see its departures, even with no signal.',
  noTrainsTitle: 'No departures',
  noTrainsText: 'This line has no train from here that day or the next morning.',
};

export const id: typeof en = {
  title: 'Jadwal',
  station: 'Stasiun',
  from: 'Keberangkatan mulai {{time}}',
  line: 'Lin',
  all: 'Semua',
  notLive: 'Bukan pantauan langsung',
  emptyTitle: 'Lihat kereta berikutnya',
  emptyText: 'Pilih stasiun untuk melihat jadwal keberangkatannya, meski tanpa sinyal.',
  noTrainsTitle: 'Tidak ada keberangkatan',
  noTrainsText: 'Lin ini tidak punya kereta dari sini pada hari itu atau esok paginya.',
};
