import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_PADDING, PAGE_MARGIN, RADIUS } from '@/constants/spacing';
import { TEXT_PRESETS, type TextPresetName } from '@/constants/typography';
import { chooseCellBreakStyle, computeColumnWidths } from '@/domain/tableLayout';
import type { TextRange } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { useLessonField } from './fieldContext';
import { TextRun } from './TextRun';

const CELL_PADDING = 5;
const ROW_PADDING = 4;
/** Page margin, card padding, row padding and border, on both sides. */
const TABLE_INSET = 2 * (PAGE_MARGIN + CARD_PADDING + ROW_PADDING + 1);

function getCellPreset(rowIndex: number, columnIndex: number): TextPresetName {
  if (rowIndex === 0) return 'tableHeader';
  return columnIndex === 0 ? 'tableLabel' : 'tableCell';
}

/** When the columns cannot fit side by side, the cells of each row are stacked and indented. */
export function LessonTable({ rows }: { rows: TextRange[][] }): ReactElement {
  const styles = useStyles();
  const { windowWidth, fontScale } = useTheme();
  const { text } = useLessonField().lessonText;
  const emSize = TEXT_PRESETS.tableCell.fontSize * fontScale;
  const tableWidth = (windowWidth - TABLE_INSET) / emSize;
  const cellPadding = (2 * CELL_PADDING) / emSize;
  const columnWidths = computeColumnWidths(text, rows, tableWidth, cellPadding);
  const headers = rows[0]?.map(({ start, end }) => text.slice(start, end)) ?? [];

  return (
    <View style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            columnWidths ? styles.row : styles.stackedRow,
            rowIndex === 0 ? styles.headerRow : styles.bodyRow,
          ]}
        >
          {cells.map((cell, columnIndex) => (
            <TextRun
              key={columnIndex}
              range={cell}
              preset={getCellPreset(rowIndex, columnIndex)}
              color={rowIndex === 0 || columnIndex === 0 ? 'textSecondary' : 'text'}
              breakStyle={chooseCellBreakStyle(
                text,
                cell,
                (columnWidths?.[columnIndex] ?? tableWidth) - cellPadding,
              )}
              formatLabel={(cellText) =>
                rowIndex === 0
                  ? cellText
                  : t('read.tableCell', { header: headers[columnIndex], text: cellText })
              }
              style={
                columnWidths
                  ? [styles.cell, { width: (columnWidths[columnIndex] ?? 0) * emSize }]
                  : [styles.stackedCell, columnIndex > 0 && styles.indentedCell]
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: {
    marginTop: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
  stackedRow: { padding: 8 },
  headerRow: { backgroundColor: colors.surfaceMuted },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    rowGap: 0,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 8,
  },
  stackedCell: { rowGap: 0, paddingVertical: 2 },
  indentedCell: { paddingLeft: 12 },
}));
