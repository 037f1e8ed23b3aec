export const LOCAL_NEWS = [
  {
    title: 'Ingyenes szűrőnap a sportközpontban',
    daysAgo: 3,
    topics: ['egeszseg'],
    cover: ['heart', 'pink'],
    body: `<p>Minden hónap utolsó szombatján 9 és 14 óra között beutaló nélkül méretheti meg vérnyomását, vércukor- és koleszterinszintjét. Látásvizsgálat és anyajegyszűrés is lesz.</p>
      <p>Csak a TAJ-kártyáját hozza magával. A várakozás alatt a gyerekeket játszósarok várja.</p>`,
  },
  {
    title: 'Régi családi fotókat gyűjt a múzeum',
    daysAgo: 8,
    topics: ['kultura'],
    cover: ['camera', 'slate'],
    body: `<p>A Révház Helytörténeti Múzeum következő kiállítása a kerület kapualjairól, gangjairól és udvarairól szól. Ehhez várják a fiókok mélyén őrzött, 1990 előtti fényképeket.</p>
      <p>A képeket a helyszínen beszkennelik, és rögtön vissza is adják. A beküldők két belépőt kapnak a megnyitóra.</p>`,
  },
  {
    title: 'Országos bajnokok a kerület kajakosai',
    daysAgo: 9,
    topics: ['sport'],
    cover: ['trophy', 'amber'],
    body: `<p>Három arany- és két ezüstéremmel tértek haza az utánpótlás-bajnokságról a Hajós utcai vízitelep versenyzői.</p>
      <p>A klub kilencéves kortól várja az úszni tudó gyerekeket. A kerületi iskolásoknak az első két hónap ingyenes.</p>`,
  },
  {
    title: 'Házhoz viszi a könyveket a könyvtár',
    daysAgo: 12,
    topics: ['kultura'],
    cover: ['book', 'blue'],
    body: `<p>Aki kora vagy betegsége miatt nehezen mozdul ki, kéthetente otthonában veheti át a kért könyveket, hangoskönyveket és folyóiratokat.</p>
      <p>A szolgáltatás díjmentes, telefonon igényelhető. A kiszállításhoz önkénteseket is keresnek.</p>`,
  },
  {
    title: 'Szabad ágyások a közösségi kertben',
    daysAgo: 14,
    topics: ['kornyezet'],
    cover: ['flower', 'green'],
    body: `<p>Tizenkét magaságyás keres új gazdát a Kertész utcai közösségi kertben. Szerszámot, komposztot és öntözővizet a kert biztosít, a kezdőket kertészmérnök segíti.</p>
      <p>Túljelentkezés esetén nyilvános sorsolás dönt.</p>`,
  },
  {
    title: 'Okostelefon-klub indul nyugdíjasoknak',
    daysAgo: 18,
    topics: ['csalad'],
    cover: ['phone-portrait', 'cyan'],
    body: `<p>Hogyan hívjam fel videón az unokámat? Miről ismerem fel a csaló üzenetet? Kedd délutánonként középiskolás önkéntesek válaszolnak ezekre a kérdésekre a művelődési házban.</p>
      <p>Mindenki a saját készülékén, a saját tempójában tanulhat.</p>`,
  },
  {
    title: 'Tíz új őstermelő árul a vásárcsarnokban',
    daysAgo: 20,
    topics: [],
    cover: ['basket', 'green'],
    body: `<p>Kecskesajttal, kovászos kenyérrel és szentendrei-szigeti zöldséggel bővült a Piac téri csarnok kínálata. Az új árusok pénteken és szombaton várják a vásárlókat.</p>
      <p>A bejáratnál vászontáskát és befőttesüveget is lehet kölcsönözni.</p>`,
  },
  {
    title: 'Diákok festették ki az aluljárót',
    daysAgo: 25,
    topics: ['kultura'],
    cover: ['color-palette', 'purple'],
    body: `<p>Harmincméteres falfestmény díszíti az Állomás téri aluljárót. A Duna élővilágát bemutató képet hatvan felső tagozatos festette két hétvége alatt.</p>
      <p>A fal védőbevonatot kapott, így könnyen tisztítható.</p>`,
  },
  {
    title: 'Két tonna szemetet gyűjtöttek az önkéntesek',
    daysAgo: 34,
    topics: ['kornyezet'],
    cover: ['water', 'cyan'],
    body: `<p>Több mint háromszázan jöttek el a Duna-part nagytakarítására. A zsákokba főleg műanyag palack került, de előkerült egy bevásárlókocsi és egy írógép is.</p>
      <p>Köszönjük minden résztvevőnek!</p>`,
  },
];
