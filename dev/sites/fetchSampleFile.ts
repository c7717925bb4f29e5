import { setTimeout } from 'node:timers/promises';

const CHUNK_BYTE_COUNT = 40_000;
const CHUNK_INTERVAL_MS = 100;

export const FILES_BODY = `<nav>
  <a href="/timetable.pdf">Timetable (PDF)</a>
  <a href="/island-maps.zip">Island maps (slow, 12 MB)</a>
  <a href="/harbour-log.bin">Harbour log (size unknown)</a>
  <a href="/crossing.mp4">Crossing video (too large)</a>
  <a href="/missing.pdf">Missing file</a>
  <a id="table" download="table.csv">Fares table (made by the page)</a>
</nav>
<script>
  const fares = new Blob(['ticket,fare\\nadult,24\\nchild,12\\n'], { type: 'text/csv' });
  document.getElementById('table').href = URL.createObjectURL(fares);
</script>`;

function buildPdf(text: string): string {
  const content = `BT /F1 20 Tf 60 760 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return `${body}${crossReferences}${trailer}\n%%EOF\n`;
}

function createSlowStream(byteCount: number): ReadableStream<Uint8Array> {
  let remainingByteCount = byteCount;
  return new ReadableStream({
    async pull(controller) {
      await setTimeout(CHUNK_INTERVAL_MS);
      controller.enqueue(new Uint8Array(Math.min(CHUNK_BYTE_COUNT, remainingByteCount)));
      remainingByteCount -= CHUNK_BYTE_COUNT;
      if (remainingByteCount <= 0) {
        controller.close();
      }
    },
  });
}

function createFileResponse(body: BodyInit, mimeType: string, byteCount?: number): Response {
  const lengthHeader = byteCount !== undefined && { 'content-length': String(byteCount) };
  return new Response(body, { headers: { 'content-type': mimeType, ...lengthHeader } });
}

/** Returns null for a `pathname` that files.example does not have. */
export function fetchSampleFile(pathname: string): Response | null {
  // `/timetable/<name>` serves the same PDF under any file name.
  if (pathname === '/timetable.pdf' || pathname.startsWith('/timetable/')) {
    const pdf = buildPdf('Night ferry: departs 23:00, arrives 05:45');
    return createFileResponse(pdf, 'application/pdf', pdf.length);
  }
  switch (pathname) {
    case '/island-maps.zip':
      return createFileResponse(createSlowStream(12e6), 'application/zip', 12e6);
    case '/harbour-log.bin':
      return createFileResponse(createSlowStream(1.2e6), 'application/octet-stream');
    case '/crossing.mp4':
      return createFileResponse(createSlowStream(5e9), 'video/mp4', 5e9);
    default:
      return null;
  }
}
