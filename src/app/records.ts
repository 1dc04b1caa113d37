/* eslint-disable no-restricted-imports */
// A phone's bundle runs a module only when one of its exports is first used.
// So each module that keeps a record is run here, before `loadRecords` reads those that exist.
import '../features/feedback/draft';
import '../features/feedback/outbox';
import '../features/kept/useKept';
import '../features/map/cache';
import '../features/saved/useBookmarks';
import '../features/stations/useRecentStations';
import '../features/timetable/useTimetableStation';
import '../features/updates/meta';
import '../store/usePlanForm';
import '../store/useSettings';
