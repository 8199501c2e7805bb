/** The rows on the device whose keys start with one prefix. Keys are given and returned without it. */
export interface Rows<Row> {
  read(key: string): Promise<Row | undefined>;
  readAll(): Promise<Map<string, Row>>;
  write(rows: [key: string, row: Row][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}
