import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../context/formatter';
import type { LineProblem } from '../../domain/spreadsheet/types';
import { truncateText } from '../../domain/text';
import { joinCaption } from '../../i18n/valueFormat';
import { PagedList } from './PagedList';

const INITIAL_PROBLEM_COUNT = 5;
const MAX_QUOTED_LENGTH = 60;

function abbreviateCell(text: string): string {
  const start = truncateText(text, MAX_QUOTED_LENGTH);
  return start === text ? text : `${start}…`;
}

export function ProblemList({ problems }: { problems: readonly LineProblem[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={t('spreadsheet.problems.title')}>
      <PagedList items={problems} initialCount={INITIAL_PROBLEM_COUNT}>
        {visibleProblems => (
          <RowCard>
            {visibleProblems.map(({ lineNumber, cause, text, columnTitle }, index) => (
              <ListRow
                key={index}
                leading={<IconBadge name="alert" tone="danger" />}
                title={joinCaption(
                  t('spreadsheet.problems.line', { lineNumber: formatNumber(lineNumber) }),
                  columnTitle,
                )}
                subtitle={t(`spreadsheet.causes.${cause}`, { text: abbreviateCell(text) })}
              />
            ))}
          </RowCard>
        )}
      </PagedList>
      <AppText variant="caption" tone="quiet">
        {t('spreadsheet.problems.hint')}
      </AppText>
    </Section>
  );
}
