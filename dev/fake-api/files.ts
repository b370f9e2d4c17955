const PAGE_CONTENT = 'BT /F1 18 Tf 72 760 Td (Document de d\\351monstration) Tj ET';
const PDF_OBJECTS = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R]/Count 1>>',
  '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
  `<</Length ${PAGE_CONTENT.length}>>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
];

/** Only the real server renders documents: every PDF is this one page, which says that it is a demonstration. */
export function createPdfResponse(): Response {
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${PDF_OBJECTS.length + 1}\n0000000000 65535 f \n`;
  PDF_OBJECTS.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${PDF_OBJECTS.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  const bytes = new TextEncoder().encode(body + crossReferences + trailer);
  return new Response(bytes, { headers: { 'Content-Type': 'application/pdf' } });
}

export async function createFileResponse(file: Blob): Promise<Response> {
  return new Response(await file.arrayBuffer(), { headers: { 'Content-Type': file.type } });
}

/** The generated schema types a binary field as a string. */
export function readUpload(field: unknown): Blob {
  return field as Blob;
}
