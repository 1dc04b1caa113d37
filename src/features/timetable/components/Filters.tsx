import { memo } from 'react';
import { LineChip, useWording } from '../../../components/common';
import { Choices } from '../../../components/ui';
import type { BoardFilter } from '../../../transit/board';
import type { Line } from '../../../transit/model';

interface Props {
  lines: Line[];
  directions: string[];
  filter: BoardFilter;
  onChange(filter: BoardFilter): void;
}

export const Filters = memo(({ lines, directions, filter, onChange }: Props) => {
  const { t, shortLine, towards } = useWording();
  const all = { value: undefined, label: t('timetable.all') };
  return (
    <>
      {lines.length > 1 && (
        <Choices
          scrolls
          label={t('timetable.line')}
          options={[
            all,
            ...lines.map(line => ({
              value: line.id,
              label: shortLine(line.id),
              leading: <LineChip line={line} />,
            })),
          ]}
          value={filter.lineId}
          onChange={lineId => onChange({ lineId })}
        />
      )}
      {directions.length > 0 && (
        <Choices
          key={filter.lineId}
          scrolls
          label={t('timetable.direction')}
          options={[all, ...directions.map(id => ({ value: id, label: towards(id) }))]}
          value={filter.direction}
          onChange={direction => onChange({ ...filter, direction })}
        />
      )}
    </>
  );
});
