import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

const fontFile = (name: string) =>
  require.resolve(`dejavu-fonts-ttf/ttf/DejaVuSans${name}.ttf`);

/** Sizes and the space before a text, in points. */
const STYLES = {
  title: { font: 'Condensed-Bold', size: 22, before: 0, ink: 'black' },
  heading: { font: 'Condensed-Bold', size: 12, before: 18, ink: 'black' },
  label: { font: 'Condensed', size: 8.5, before: 8, ink: 'dimgray' },
  quiet: { font: 'Condensed', size: 10.5, before: 1, ink: 'dimgray' },
  body: { font: 'Condensed', size: 10.5, before: 1, ink: 'black' },
  strong: { font: 'Condensed-Bold', size: 10.5, before: 3, ink: 'black' },
  alert: { font: 'Condensed-Bold', size: 10.5, before: 3, ink: 'darkred' },
  code: { font: 'Mono', size: 9.5, before: 2, ink: 'black' },
} as const;
type Style = keyof typeof STYLES;

/** The room that a text needs below it, so that it never ends a page without what it names. */
const ROOM_NEEDED: { [Kind in Block[0]]?: number } = {
  heading: 130,
  label: 42,
};
const MARGIN = 56;
const GAP = 4;
const LABEL_WIDTH = 180;
const IMAGE_BOX: [number, number] = [260, 90];

type Pdf = PDFKit.PDFDocument;

export type Block =
  [Style, string] | ['row', label: string, value: string] | ['image', Buffer];

export interface Paper {
  title: string;
  language: string;
  madeAt: Date;
  blocks: Block[];
  attachments: { name: string; type: string; content: Buffer }[];
  footer(page: number, pages: number): string;
}

/** The font draws a box for a control character, and pdfkit's time on one word grows with its square. */
function printable(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[^ \n]{70}/gu, '$&\u200b');
}

function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

function takeUp(pdf: Pdf, style: Style): Pdf {
  const { font, size, ink } = STYLES[style];
  return pdf.font(fontFile(font), size).fillColor(ink).lineGap(2);
}

function drawRow(pdf: Pdf, label: string, value: string): void {
  const box = { width: LABEL_WIDTH - 3 * GAP };
  pdf.y += GAP;
  makeRoom(pdf, takeUp(pdf, 'quiet').heightOfString(label, box) + GAP);
  const { page, y: top } = pdf;
  const labelEnd = pdf.text(label, MARGIN, top, box).y;
  takeUp(pdf, 'body').text(value, MARGIN + LABEL_WIDTH, top);
  if (pdf.page === page) {
    pdf.y = Math.max(pdf.y, labelEnd);
  }
}

function draw(pdf: Pdf, [kind, content, value]: Block): void {
  makeRoom(pdf, ROOM_NEEDED[kind] ?? 0);
  if (kind === 'row') {
    drawRow(pdf, printable(content), printable(value));
  } else if (kind === 'image') {
    pdf.image(content, { fit: IMAGE_BOX });
  } else {
    takeUp(pdf, kind).text(
      printable(content),
      MARGIN,
      pdf.y + STYLES[kind].before,
    );
  }
  if (kind === 'heading') {
    pdf.rect(MARGIN, pdf.y, pdf.page.width - 2 * MARGIN, 0.5).fill('gray');
    pdf.y += 3;
  }
}

function drawFooters(pdf: Pdf, footer: Paper['footer']): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    const y = pdf.switchToPage(page).height - MARGIN * 0.7;
    takeUp(pdf, 'label').text(footer(page + 1, count), MARGIN, y, {
      lineBreak: false,
    });
  }
}

/** Sets the blocks one below the other, on as many A4 pages as they need. */
export async function toPdf(paper: Paper): Promise<Buffer> {
  // Loaded on first use, since it would double the time that every command takes to start.
  const PdfDocument: typeof import('pdfkit') = require('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    pdfVersion: '1.7',
    bufferPages: true,
    displayTitle: true,
    font: fontFile(STYLES.body.font),
    lang: paper.language,
    info: { Title: paper.title, Creator: 'Lintel', CreationDate: paper.madeAt },
  });
  for (const block of paper.blocks) {
    draw(pdf, block);
    // A receipt can run to hundreds of pages, and other requests must not wait for it.
    await setImmediate();
  }
  drawFooters(pdf, paper.footer);
  for (const { content, ...label } of paper.attachments) {
    pdf.file(content, label);
  }
  pdf.end();
  return buffer(pdf);
}
