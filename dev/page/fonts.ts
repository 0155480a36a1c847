// Among faces of one family and weight, the last that has a glyph draws it. Registering Plex
// first under the name Inter therefore makes it the fallback for Japanese text.
const FONT_FACES = [
  {family: 'Inter', weight: '400', fileName: 'IBMPlexSansJP-Regular.ttf'},
  {family: 'Inter', weight: '500', fileName: 'IBMPlexSansJP-Regular.ttf'},
  {family: 'Inter', weight: '600', fileName: 'IBMPlexSansJP-Bold.ttf'},
  {family: 'Inter', weight: '700', fileName: 'IBMPlexSansJP-Bold.ttf'},
  {family: 'Inter', weight: '400', fileName: 'Inter-Regular.ttf'},
  {family: 'Inter', weight: '500', fileName: 'Inter-Medium.ttf'},
  {family: 'Inter', weight: '600', fileName: 'Inter-SemiBold.ttf'},
  {family: 'Inter', weight: '700', fileName: 'Inter-Bold.ttf'},
  {family: 'IBM Plex Sans JP', weight: '400', fileName: 'IBMPlexSansJP-Regular.ttf'},
  {family: 'IBM Plex Sans JP', weight: '700', fileName: 'IBMPlexSansJP-Bold.ttf'},
];

/** A phone has its fonts before the first layout, so await this before rendering. */
export async function loadFonts(): Promise<void> {
  const faces = FONT_FACES.map(
    ({family, weight, fileName}) => new FontFace(family, `url(/fonts/${fileName})`, {weight}),
  );
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.map(face => face.load()));
}
