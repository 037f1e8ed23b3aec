export const DEVELOPMENTS = [
  {
    title: 'Negyven új fát kap a Révész tér',
    daysAgo: 1,
    topics: ['kornyezet'],
    cover: ['leaf', 'green'],
    body: `<p>A tér burkolatának harmadát felbontják, a helyére negyven ezüsthárs és mezei juhar, valamint évelőágyások kerülnek. A tervezők szerint a lombok alatt nyáron akár öt fokkal is hűvösebb lesz.</p>
      <blockquote><p>A lakossági fórumon szinte mindenki ugyanazt kérte: több árnyékot és több padot.</p></blockquote>
      <p>A fákat a környező tetőkről összegyűjtött esővízzel öntözik. Arról, hogy ezután mi épüljön a téren, a Kérdőívek menüpontban szavazhat.</p>`,
  },
  {
    title: 'Elkészült a Duna-parti kerékpárút',
    daysAgo: 6,
    topics: ['kozlekedes', 'sport'],
    cover: ['bicycle', 'cyan'],
    body: `<p>Átadták a hiányzó 1,4 kilométeres szakaszt, így a kerület teljes partja végigtekerhető az autóforgalomtól elválasztva.</p>
      <p>Az út mentén két ivókút, egy szervizoszlop és hatvan kerékpártámasz várja a bringásokat. A gyalogosok külön sétányt kaptak.</p>`,
  },
  {
    title: 'Új szárnnyal bővül a Rózsa utcai bölcsőde',
    daysAgo: 10,
    topics: ['csalad'],
    cover: ['happy', 'pink'],
    body: `<p>Két új csoportszobával huszonnyolccal több kisgyermeket tud fogadni a bölcsőde, így megszűnhet a várólista. Az épület zöldtetőt és hőszivattyús fűtést kap.</p>
      <p>Az építkezés tíz hónapig tart. A bölcsőde közben is nyitva lesz, az alvásidőben pedig szünetel a zajos munka.</p>`,
  },
  {
    title: 'Ezerkétszáz utcai lámpát cserélnek LED-re',
    daysAgo: 15,
    topics: ['kornyezet'],
    cover: ['bulb', 'amber'],
    body: `<p>Az új, meleg fényű lámpák feleannyi áramot fogyasztanak, és a járdát világítják meg, nem a hálószobákat. A csere az iskolák környékén és a gyalogátkelőknél kezdődik.</p>
      <p>Ha sötéten maradt lámpát lát, jelezze a Bejelentések fülön.</p>`,
  },
  {
    title: 'Akadálymentes lett a Posta utcai rendelő',
    daysAgo: 21,
    topics: ['egeszseg'],
    cover: ['accessibility', 'blue'],
    body: `<p>Lift, rámpa és vezetősáv épült a háziorvosi rendelőben, a váróban pedig hangos betegbehívó működik. A tervezésben a mozgássérültek kerületi egyesülete is részt vett.</p>
      <p>A rendelési idők nem változnak.</p>`,
  },
  {
    title: 'Öt ötlet valósul meg a közösségi költségvetésből',
    daysAgo: 30,
    topics: ['kornyezet', 'csalad'],
    cover: ['stats-chart', 'purple'],
    body: `<p>Több mint négyezren szavaztak arról, mire költse a kerület a százmillió forintos keretet. A nyertes ötletek:</p>
      <ol><li>napvitorlák a játszóterekre</li><li>nyilvános mosdó a Ligeti parkban</li><li>közösségi komposztálók</li><li>kutyafuttató a Vasút utcában</li><li>szerszámkölcsönző a könyvtárban</li></ol>`,
  },
];
