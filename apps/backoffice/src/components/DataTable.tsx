import { Card, Group, Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  kind?: 'date' | 'number';
  renderCell: (row: Row) => ReactNode;
  footer?: string;
}

export interface DataTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  getRowKey: (row: Row) => Key;
  renderActions?: (row: Row) => ReactNode;
}

export function DataTable<Row>({
  rows,
  columns,
  getRowKey,
  renderActions,
}: DataTableProps<Row>): ReactNode {
  const { t } = useTranslator();

  function renderCells(renderContent: (column: Column<Row>) => ReactNode): ReactNode {
    return columns.map((column) => (
      <Table.Td key={column.header} data-kind={column.kind} data-label={column.header}>
        <div>{renderContent(column)}</div>
      </Table.Td>
    ));
  }

  return (
    <Card padding={4} className={classes.container}>
      <Table.ScrollContainer minWidth={0} type="native" pos="relative">
        <Table className={classes.table}>
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ header, kind }) => (
                <Table.Th key={header} data-kind={kind}>
                  {header}
                </Table.Th>
              ))}
              {renderActions && (
                <Table.Th>
                  <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row) => (
              <Table.Tr key={getRowKey(row)}>
                {renderCells((column) => column.renderCell(row))}
                {renderActions && (
                  <Table.Td py={6}>
                    <Group gap="xs" justify="flex-end" wrap="nowrap">
                      {renderActions(row)}
                    </Group>
                  </Table.Td>
                )}
              </Table.Tr>
            ))}
          </Table.Tbody>
          {columns.some((column) => column.footer) && (
            <Table.Tfoot>
              <tr>{renderCells((column) => column.footer)}</tr>
            </Table.Tfoot>
          )}
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}
