// The XML of the fmsA simulator: a .NET DataSet inside a SOAP 1.1 envelope.

type Row = Record<string, string | number | boolean | undefined>;
export type Tables = Record<string, Row[]>;

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&apos;" };

const escapeXml = (text: string) =>
  text.replace(/[&<>"']/g, (mark) => ENTITIES[mark as keyof typeof ENTITIES]);

/** The text of a request's element. Requests are flat, so a pattern is enough. */
export function parameter(xml: string, name: string): string | undefined {
  const text = new RegExp(`<${name}>([^<]*)</${name}>`).exec(xml)?.[1];
  // The ampersand goes last, so that "&amp;lt;" stays "&lt;".
  return Object.entries(ENTITIES).reduceRight(
    (decoded, [mark, entity]) => decoded?.replaceAll(entity, mark),
    text,
  );
}

const envelope = (body: string) =>
  `<?xml version="1.0" encoding="utf-8"?><soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/"><soap:Body>${body}</soap:Body></soap:Envelope>`;

export const soapFault = (message: string) =>
  envelope(
    `<soap:Fault><faultcode>soap:Client</faultcode><faultstring>${escapeXml(message)}</faultstring></soap:Fault>`,
  );

function schemaOf([table, rows]: [string, Row[]]) {
  const columns = Object.keys(rows[0] ?? {})
    .map((name) => `<xs:element name="${name}" type="xs:string" minOccurs="0"/>`)
    .join("");
  return `<xs:element name="${table}"><xs:complexType><xs:sequence>${columns}</xs:sequence></xs:complexType></xs:element>`;
}

function rowsOf([table, rows]: [string, Row[]]) {
  return rows.map((row, index) => {
    const columns = Object.entries(row)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`);
    return `<${table} diffgr:id="${table}${index + 1}" msdata:rowOrder="${index}">${columns.join("")}</${table}>`;
  });
}

export function dataSet(namespace: string, operation: string, tables: Tables) {
  const msdata = 'xmlns:msdata="urn:schemas-microsoft-com:xml-msdata"';
  const columns = Object.entries(tables).map(schemaOf).join("");
  const rows = Object.entries(tables).flatMap(rowsOf).join("");
  const schema = `<xs:schema id="NewDataSet" xmlns="" xmlns:xs="http://www.w3.org/2001/XMLSchema" ${msdata}><xs:element name="NewDataSet" msdata:IsDataSet="true"><xs:complexType><xs:choice minOccurs="0" maxOccurs="unbounded">${columns}</xs:choice></xs:complexType></xs:element></xs:schema>`;
  // A DataSet with no rows leaves out its own element.
  const data = rows && `<NewDataSet xmlns="">${rows}</NewDataSet>`;
  const diffgram = `<diffgr:diffgram ${msdata} xmlns:diffgr="urn:schemas-microsoft-com:xml-diffgram-v1">${data}</diffgr:diffgram>`;
  return envelope(
    `<${operation}Response xmlns="${namespace}"><${operation}Result>${schema}${diffgram}</${operation}Result></${operation}Response>`,
  );
}
