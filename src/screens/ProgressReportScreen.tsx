import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/parent/EmptyState';
import { ParentColumn } from '../components/parent/ParentColumn';
import { ParentScreen } from '../components/parent/ParentScreen';
import { parentStyles } from '../components/parent/parentStyles';
import { CompletionPanel } from '../components/parent/report/CompletionPanel';
import { PracticePanel } from '../components/parent/report/PracticePanel';
import { WeekChart } from '../components/parent/report/WeekChart';
import { getBandCompletions, getPracticeCards, getWeekMinutes } from '../domain/progressReport';
import { useRecords } from '../hooks/useRecords';

export function ProgressReportScreen(): ReactElement {
  const { t } = useTranslation();
  const progress = useRecords(records => records.progress);
  const playDays = useRecords(records => records.playDays);
  const days = getWeekMinutes(playDays, new Date());
  const isEmpty = progress.cardProgress.length === 0 && days.every(day => day.minutes === 0);
  return (
    <ParentScreen title={t('report.title')}>
      {isEmpty ? (
        <ParentColumn testID="progress-report" contentContainerStyle={parentStyles.centeredContent}>
          <EmptyState title={t('report.emptyTitle')} message={t('report.emptyMessage')} />
        </ParentColumn>
      ) : (
        <ParentColumn testID="progress-report">
          <WeekChart days={days} />
          <PracticePanel practiceCards={getPracticeCards(progress)} />
          <CompletionPanel completions={getBandCompletions(progress)} />
        </ParentColumn>
      )}
    </ParentScreen>
  );
}
