import { buffer } from 'node:stream/consumers';
import { formatMoney } from '@dwira/domain';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const PAGE = { width: 595, height: 842 };
const MARGIN = 50;
const TABLE_HEADER = { y: 250, height: 30, color: '#E8EDF3' };
const TEXT_COLOR = '#1E293B';
const VAT_RATE = 0.2;

function formatInvoiceAmount(amountCents) {
  // The standard PDF fonts lack the narrow no-break space of French numbers.
  return formatMoney(amountCents, 'fr').replace(/\s/g, ' ');
}

/** Returns the text lines of `invoice`, positioned in points on an A4 page. */
function layOutInvoice({ supplierName, description, amountCents }) {
  const netCents = Math.round(amountCents / (1 + VAT_RATE));
  const createRow = (y, label, value, isBold) => [
    { x: MARGIN + 10, y, text: label, isBold },
    { x: 430, y, text: value, isBold },
  ];
  return [
    { x: MARGIN, y: 85, text: supplierName, fontSize: 24, isBold: true },
    { x: MARGIN, y: 108, text: 'Zone industrielle, lot 12, Maroc' },
    { x: MARGIN, y: 190, text: 'FACTURE', fontSize: 18, isBold: true },
    { x: MARGIN, y: 212, text: 'Client : syndicat des copropriétaires' },
    ...createRow(269, 'Désignation', 'Montant', true),
    ...createRow(310, description, formatInvoiceAmount(netCents)),
    ...createRow(340, 'TVA 20 %', formatInvoiceAmount(amountCents - netCents)),
    ...createRow(385, 'Total TTC', formatInvoiceAmount(amountCents), true),
    { x: MARGIN, y: 790, text: 'Document fictif, sans valeur comptable.', fontSize: 9 },
  ].map((line) => ({ fontSize: 12, ...line }));
}

export function renderInvoiceJpeg(invoice) {
  const textElements = layOutInvoice(invoice).map(
    ({ x, y, text, fontSize, isBold }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="${isBold ? 700 : 400}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${PAGE.height}">
    <rect width="100%" height="100%" fill="#FFFDF8"/>
    <rect x="${MARGIN}" y="${TABLE_HEADER.y}" width="${PAGE.width - 2 * MARGIN}" height="${TABLE_HEADER.height}" fill="${TABLE_HEADER.color}"/>
    <g font-family="Helvetica, Arial, sans-serif" fill="${TEXT_COLOR}">${textElements.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg), { density: 130 }).jpeg().toBuffer();
}

export function renderInvoicePdf(invoice) {
  const document = new PDFDocument({ size: [PAGE.width, PAGE.height], margin: 0 });
  document
    .rect(MARGIN, TABLE_HEADER.y, PAGE.width - 2 * MARGIN, TABLE_HEADER.height)
    .fill(TABLE_HEADER.color)
    .fillColor(TEXT_COLOR);
  for (const { x, y, text, fontSize, isBold } of layOutInvoice(invoice)) {
    document.font(isBold ? 'Helvetica-Bold' : 'Helvetica', fontSize);
    document.text(text, x, y, { baseline: 'alphabetic' });
  }
  document.end();
  return buffer(document);
}
