export const ANNOUNCEMENTS = [
  {
    title: 'Jövő héten indul a lomtalanítás',
    daysAgo: 4,
    isPinned: true,
    topics: ['kornyezet'],
    cover: ['trash', 'slate'],
    body: `<p>A kerület három körzetében egymást követő napokon viszik el a lomot. Kérjük, csak az elszállítás előtti napon, <strong>18 óra után</strong> tegye ki a ház elé.</p>
      <table><tbody><tr><th>Körzet</th><th>Elszállítás</th></tr><tr><td>Duna-part</td><td>kedd</td></tr><tr><td>Révész tér és környéke</td><td>szerda</td></tr><tr><td>Vasúton túl</td><td>csütörtök</td></tr></tbody></table>
      <h2>Mit ne tegyen ki?</h2>
      <ul><li>építési törmeléket és gumiabroncsot</li><li>festéket, olajat, akkumulátort</li><li>elektronikai eszközt</li></ul>
      <p>A veszélyes hulladékot mindhárom napon 8 és 18 óra között adhatja le a Piac téri gyűjtőponton.</p>`,
  },
  {
    title: 'Változik az ügyfélszolgálat nyitvatartása',
    daysAgo: 2,
    topics: ['ugyintezes'],
    cover: ['business', 'blue'],
    body: `<p>Sokan kérték, hogy munka után is lehessen ügyet intézni, ezért a Városháza ügyfélszolgálata a jövő hónaptól szerdánként este hétig tart nyitva.</p>
      <ul><li>hétfő, kedd, csütörtök: 8:00–16:00</li><li><strong>szerda: 8:00–19:00</strong></li><li>péntek: 8:00–12:00</li></ul>
      <p>Adóügyeit és a parkolási engedélyt otthonról is elintézheti az E-ügyintézés menüpontban.</p>`,
  },
  {
    title: 'Már igényelhető a lakhatási támogatás',
    daysAgo: 7,
    topics: ['ugyintezes', 'csalad'],
    cover: ['home', 'amber'],
    body: `<p>Idén is pályázhatnak lakhatási támogatásra azok a háztartások, amelyeknek nehézséget okoz a rezsi vagy a lakbér kifizetése. A támogatás havi 6 000 és 18 000 forint között lehet, és egy évre szól.</p>
      <h2>Így igényelheti</h2>
      <ol><li>Töltse ki a kérelmet online vagy az ügyfélszolgálaton.</li><li>Csatolja a háztartás jövedelemigazolásait.</li><li>A döntésről 30 napon belül értesítjük.</li></ol>
      <p>A kitöltésben a családsegítő munkatársai díjmentesen segítenek.</p>`,
  },
  {
    title: 'Közmeghallgatás a Városházán',
    daysAgo: 11,
    topics: ['ugyintezes'],
    cover: ['people', 'purple'],
    body: `<p>A képviselő-testület a jövő hónap első csütörtökén 17 órától közmeghallgatást tart a Városháza dísztermében. Bármely kerületi lakos kérdezhet és javaslatot tehet.</p>
      <p>A terem akadálymentes, a helyszínen jelnyelvi tolmács segít. Aki nem tud eljönni, írásban is elküldheti kérdését, amelyre 15 napon belül válaszolunk.</p>`,
  },
  {
    title: 'Megújítható a lakossági parkolási engedély',
    daysAgo: 16,
    topics: ['kozlekedes', 'ugyintezes'],
    cover: ['car', 'cyan'],
    body: `<p>A kerületi lakcímmel rendelkezők lakásonként egy autóra díjmentesen kapnak várakozási engedélyt. Ha az adatai nem változtak, a megújítás online néhány perc.</p>
      <p>Matricára nincs szükség: az ellenőrök a rendszám alapján látják a jogosultságot.</p>`,
  },
  {
    title: 'Nyílt napok a kerületi óvodákban',
    daysAgo: 23,
    topics: ['csalad'],
    cover: ['balloon', 'pink'],
    body: `<p>A beiratkozás előtt mind a hat kerületi óvoda megnyitja kapuit. Szerdánként 16 és 18 óra között megnézhetik a csoportszobákat, és beszélgethetnek az óvodapedagógusokkal.</p>
      <p>Bejelentkezni nem kell, váltócipőt viszont érdemes hozni.</p>`,
  },
];
