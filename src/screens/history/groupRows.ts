export interface SectionHeading {
  readonly title: string;
  readonly detail?: string;
}

interface Section<Row> extends SectionHeading {
  readonly key: string;
  readonly data: Row[];
}

/** Puts each run of consecutive rows with the same key into one section. */
export function groupRows<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
  getHeading: (firstRow: Row) => SectionHeading,
): Section<Row>[] {
  const sections: Section<Row>[] = [];
  for (const row of rows) {
    const key = getKey(row);
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(row);
    else sections.push({ ...getHeading(row), key, data: [row] });
  }
  return sections;
}
