import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpreadsheetPreview } from '../../actions/spreadsheet/previewSpreadsheet';
import { RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SheetPortal } from '../../components/sheets/SheetPortal';
import { useLayout } from '../../context/layout';
import type { Answer, Question } from '../../domain/spreadsheet/questions';
import type { ColumnTarget, ImportChoices } from '../../domain/spreadsheet/types';
import { SPACE } from '../../theme';
import { AdjustmentList } from './AdjustmentList';
import { ColumnCard } from './ColumnCard';
import { ColumnSheet } from './ColumnSheet';
import { PagedList } from './PagedList';
import { PreviewSummary } from './PreviewSummary';
import { ProblemList } from './ProblemList';
import { QuestionCard, SettledQuestionRow } from './QuestionCard';

const COLUMN_PAGE_SIZE = 25;

interface ImportPreviewProps {
  fileName: string;
  preview: SpreadsheetPreview;
  onChangeChoices(changes: Partial<ImportChoices>): void;
  onPickFile(): void;
}

export function ImportPreview({
  fileName,
  preview,
  onChangeChoices,
  onPickFile,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const { questions, columns } = preview;
  const askedQuestions = questions.filter(question => question.inferredAnswer === null);
  const settledQuestions = questions.filter(question => question.inferredAnswer !== null);
  const areDatesKnown = !questions.some(({ topic, answer }) => topic === 'dateOrder' && !answer);
  const editedColumn = columns.find(column => column.key === editedKey);

  const setAnswer = ({ id }: Question, answer: Answer) =>
    onChangeChoices({ answers: { [id]: answer } });
  const setTarget = (key: string, target: ColumnTarget) =>
    onChangeChoices({ targets: { [key]: target } });

  const overview = (
    <>
      <PreviewSummary
        fileName={fileName}
        preview={preview}
        areDatesKnown={areDatesKnown}
        onPickFile={onPickFile}
      />
      {askedQuestions.length > 0 && (
        <Section title={t('spreadsheet.questionsTitle')}>
          {askedQuestions.map(question => (
            <QuestionCard key={question.id} question={question} onAnswer={setAnswer} />
          ))}
        </Section>
      )}
      <ProblemList problems={preview.problems} />
    </>
  );
  const columnList = (
    <Section title={t('spreadsheet.columns.title')}>
      <PagedList items={columns} initialCount={COLUMN_PAGE_SIZE}>
        {visibleColumns =>
          visibleColumns.map(column => (
            <ColumnCard
              key={column.key}
              column={column}
              areDatesKnown={areDatesKnown}
              onChangeTarget={setTarget}
              onEdit={setEditedKey}
            />
          ))
        }
      </PagedList>
    </Section>
  );
  const details = (
    <>
      <AdjustmentList adjustments={preview.adjustments} />
      {settledQuestions.length > 0 && (
        <Section title={t('spreadsheet.settledTitle')}>
          <RowCard>
            {settledQuestions.map(question => (
              <SettledQuestionRow key={question.id} question={question} onAnswer={setAnswer} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );

  return (
    <>
      <View style={styles.panes}>
        <View style={styles.pane}>
          {overview}
          {!isWide && columnList}
          {details}
        </View>
        {isWide && <View style={styles.pane}>{columnList}</View>}
      </View>
      {editedColumn && (
        <SheetPortal>
          <ColumnSheet
            column={editedColumn}
            otherColumns={columns.filter(column => column !== editedColumn)}
            onChangeTarget={setTarget}
            onClose={() => setEditedKey(null)}
          />
        </SheetPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: SPACE.xl },
  pane: { flex: 1, gap: SPACE.md },
});
