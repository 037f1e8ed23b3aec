import { newsInputSchema } from '@kapualj/domain/news';
import { createNewsItem } from '@kapualj/server/news/staff-news';

export const createNewsInput = (overrides) => ({
  title: 'Próbahír',
  body: '<p>A hír szövege.</p>',
  ...overrides,
});

/** Stores a published news item and returns it as staff see it. */
export async function createTestNewsItem({ context }, overrides) {
  const item = await createNewsItem(context, newsInputSchema.parse(createNewsInput(overrides)));
  await context.responseCache.invalidate(['news']);
  return item;
}

/** A list paragraph in the markup that Word puts on the clipboard. */
export const createWordListItem = ({ listId = 0, level = 1, marker = '·', text }) =>
  `<p class=MsoListParagraphCxSpMiddle style='text-indent:-18.0pt;mso-list:l${listId}\r\nlevel${level} lfo1'><![if !supportLists]><span
  style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;
  </span></span></span><![endif]>${text}<o:p></o:p></p>\r\n\r\n`;

export const WORD_CLIPBOARD_HTML = `<html xmlns:o="urn:schemas-microsoft-com:office:office">
  <head><meta name=Generator content="Microsoft Word 15"><title>Dokumentum1</title>
  <!--[if gte mso 9]><xml><w:WordDocument><w:View>Normal</w:View></w:WordDocument></xml><![endif]-->
  <style><!-- p.MsoNormal {font-family:"Calibri",sans-serif;} --></style></head>
  <body lang=HU><!--StartFragment-->
  <h1>Tudnivalók<o:p></o:p></h1>
  <p class=MsoNormal><span style='color:red'>A lezárás <b style='mso-bidi-font-weight:normal'>két hétig</b> tart.</span></p>
  <p class=MsoNormal><o:p>&nbsp;</o:p></p>
  ${createWordListItem({ text: 'Gyalog járható' })}
  ${createWordListItem({ level: 2, marker: 'o', text: 'Babakocsival is' })}
  ${createWordListItem({ listId: 1, marker: '1.', text: 'Bontás' })}
  ${createWordListItem({ listId: 1, marker: '2.', text: '<i>Aszfaltozás</i>' })}
  <table class=MsoTableGrid border=1><tr><td width=302><p class=MsoNormal>Hétfő</p></td><td><p class=MsoNormal>8–16</p></td></tr></table>
  <p class=MsoNormal><img width=604 src="file:///C:/Users/sajto/Temp/clip_image001.jpg"></p>
  <!--EndFragment--></body></html>`;
