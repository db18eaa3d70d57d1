import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { RowGroup } from '@/components/layout/RowGroup';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryContent } from '@/components/states/QueryContent';
import { useFacets } from '@/hooks/collection/useFacets';
import { useReportReview } from '@/hooks/report/useReportReview';
import { useShareInsuranceReport } from '@/hooks/report/useShareInsuranceReport';
import { useProgressTask } from '@/hooks/useProgressTask';
import { FacetRow } from '@/screens/collection/filter/FacetRow';
import type { CollectionOverview } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';
import type { ReportReview } from '@/types/report';
import { DEFAULT_FILTER } from '@/utils/instruments';
import { describeScope } from '@/utils/report/reportItems';

import { IncompleteItemList } from './IncompleteItemList';
import { ReportNotices } from './ReportNotices';
import { ReportSummary } from './ReportSummary';

export const SCREEN_TITLE = 'Insurance report';

type ReportBuilderProps = {
  overview: CollectionOverview;
  instrumentIds: string[] | undefined;
};

export const ReportBuilder = ({
  overview,
  instrumentIds,
}: ReportBuilderProps): ReactNode => {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [includesAmounts, setIncludesAmounts] = useState(true);
  const shareReport = useShareInsuranceReport();
  const task = useProgressTask();
  const facets = useFacets(overview).filter(
    ({ field }) => field !== 'brandIds',
  );
  const reviewQuery = useReportReview({
    filter,
    instrumentIds,
    text: instrumentIds ? 'Selected items' : describeScope(facets, filter),
  });

  const updateFilter = (changes: Partial<InstrumentFilter>) =>
    setFilter({ ...filter, ...changes });

  const renderFooter = (review: ReportReview) =>
    task.isRunning ? (
      <ProgressPanel
        title="Making the PDF"
        fraction={task.fraction}
        onCancel={task.cancelTask}
      />
    ) : (
      <>
        {task.error !== null && (
          <Banner
            variant="error"
            message="Couldn’t make the PDF. Check your free storage, then try again."
          />
        )}
        <Button
          label="Make PDF"
          icon="file-document-outline"
          busy={reviewQuery.isPlaceholderData}
          disabled={review.items.length === 0}
          onPress={() =>
            task.startTask(progress =>
              shareReport({ ...review, includesAmounts }, progress),
            )
          }
        />
      </>
    );

  return (
    <QueryContent query={reviewQuery} screenTitle={SCREEN_TITLE}>
      {review => (
        <StackScreen
          title={SCREEN_TITLE}
          scrollable={false}
          footer={renderFooter(review)}
        >
          <IncompleteItemList incompleteItems={review.incompleteItems}>
            <ReportSummary review={review} includesAmounts={includesAmounts} />
            <RowGroup>
              {instrumentIds === undefined &&
                facets.map(facet => (
                  <FacetRow
                    key={facet.field}
                    facet={facet}
                    criteria={{ filter, updateFilter }}
                  />
                ))}
              <SwitchRow
                icon="eye-off-outline"
                title="Leave out prices"
                subtitle="No prices, values or totals"
                value={!includesAmounts}
                onChange={omitsAmounts => setIncludesAmounts(!omitsAmounts)}
              />
            </RowGroup>
            <ReportNotices
              review={review}
              selectedCount={instrumentIds?.length}
            />
          </IncompleteItemList>
        </StackScreen>
      )}
    </QueryContent>
  );
};
