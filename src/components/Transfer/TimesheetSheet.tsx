import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { weekOf } from '../../domain/periods';
import {
  countOf,
  formatMinutes,
  joinDetails,
  shortDate,
  wholeMinutes,
} from '../../domain/wording';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useSetting, useToday } from '../../hooks/useStore';
import type { TimesheetTotal } from '../../services/transfer/timesheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Form/Field';
import { ProjectChip } from '../Project/ProjectChip';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { Stat } from '../Stat';
import { Text } from '../Text';
import { PeriodField } from './PeriodField';
import { useLongTask } from './useLongTask';

const WORDING = {
  label: 'Making the timesheet',
  whenFailed: 'Couldn’t make the timesheet. Please try again.',
};

/** `of` is the project that it starts with. */
export function TimesheetSheet({
  of = null,
}: {
  of?: string | null;
}): ReactElement {
  const { close } = useCurrentSheet();
  const run = useAction();
  const task = useLongTask();
  const today = useToday();
  const [period, setPeriod] = useState(weekOf(today, useSetting('weekStart')));
  const [projectId, setProjectId] = useState(of);
  const [total, setTotal] = useState<TimesheetTotal>();

  // The database answers in the order asked, so the last answer is the current one.
  useEffect(() => {
    run(async services => {
      const { totalOf } = await import('../../services/transfer/timesheet');
      setTotal(await totalOf(services, { ...period, projectId }));
    }, WORDING.whenFailed);
  }, [period, projectId, run]);

  const share = (): Promise<void> =>
    task.start(WORDING, async services => {
      const { makeTimesheet } =
        await import('../../services/transfer/timesheet');
      const file = await makeTimesheet(services, { ...period, projectId });
      if ((await services.ports.files.share(file)) === 'shared') {
        close();
        showToast('Timesheet exported');
      }
    });

  const isEmpty = total?.sessionCount === 0;
  return (
    <Sheet
      title="Timesheet"
      footer={
        <Button
          label="Export CSV"
          glyph={Share}
          disabled={isEmpty}
          onPress={share}
        />
      }
    >
      <PeriodField value={period} onChange={setPeriod} />
      <Field label="Project">
        <ProjectChip
          isFilter
          selectedId={projectId}
          onPick={setProjectId}
          none={{ label: 'All projects', onPick: () => setProjectId(null) }}
        />
      </Field>
      <Card inset>
        <Stat
          glyph={Timer}
          value={total ? formatMinutes(wholeMinutes(total.focusSec)) : '…'}
          label={joinDetails(
            total && countOf(total.sessionCount, 'session'),
            `${shortDate(period.from, today)} to ${shortDate(period.to, today)}`,
          )}
        />
        {isEmpty && (
          <Text variant="detail">
            There is nothing to export. Choose another period or project.
          </Text>
        )}
      </Card>
    </Sheet>
  );
}
