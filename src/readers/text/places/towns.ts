/** Rail and ferry towns by zone: those with no airport of their own, or with a namesake that has a larger one. */
export const TOWNS: Record<string, string> = {
  "America/New_York": "Manhattan, Brooklyn, Penn Station, Moynihan",
  "Asia/Tokyo":
    "Kyoto, Yokohama, Shinagawa, Shinjuku, Shibuya, Ueno, Hakata, Kanazawa, Nagano, Nara, Hakone, 京都, 横浜, 品川, 新宿, 上野, 博多, 金沢, 長野, 奈良, 岡山, 新潟, 盛岡, 北海道",
  "Europe/Amsterdam":
    "Utrecht, Den Haag, The Hague, Arnhem, Nijmegen, Leiden, Haarlem, Delft, Breda, Zwolle, Amersfoort, Schiphol, IJmuiden, Hoek van Holland, Hook of Holland",
  "Europe/Berlin":
    "Aachen, Augsburg, Bamberg, Bielefeld, Bochum, Bonn, Braunschweig, Chemnitz, Darmstadt, Duisburg, Erfurt, Essen, Flensburg, Freiburg, Fulda, Göttingen, Halle, Heidelberg, Ingolstadt, Jena, Karlsruhe, Kassel, Kiel, Koblenz, Konstanz, Magdeburg, Mainz, Mannheim, Münster, Oldenburg, Osnabrück, Passau, Potsdam, Regensburg, Rostock, Travemünde, Trier, Ulm, Wiesbaden, Wolfsburg, Wuppertal, Würzburg",
  "Europe/Brussels": "Gent, Ghent, Brugge, Bruges, Leuven, Namur, Mechelen",
  "Europe/Copenhagen": "Odense, Aarhus, Roskilde, Kolding, Fredericia, Helsingør, Frederikshavn, Hirtshals",
  "Europe/Dublin": "Galway, Limerick, Rosslare",
  "Europe/Helsinki": "Espoo, Lahti, Pasila, Tikkurila, Kouvola, Seinäjoki",
  "Europe/Lisbon": "Coimbra, Braga, Aveiro, Sintra, Évora, Albufeira",
  "Europe/London":
    "Newcastle, York, Bath, Oxford, Cambridge, Brighton, Reading, Sheffield, Leeds, Nottingham, Leicester, Coventry, Crewe, Preston, Durham, Peterborough, Plymouth, Portsmouth, Swansea, Dover, Folkestone, Harwich, Holyhead, Euston, Paddington, Kings Cross, St Pancras",
  "Europe/Madrid": "Córdoba, Toledo, Segovia, Cádiz, Tarragona, Lleida, Ourense, Algeciras, Dénia",
  "Europe/Oslo": "Lillehammer, Drammen, Voss, Myrdal, Flåm, Larvik",
  "Europe/Paris":
    "Aix-en-Provence, Angers, Annecy, Avignon, Calais, Cannes, Dijon, Le Havre, Le Mans, Marne-la-Vallée, Metz, Nancy, Reims, Rouen, Saint-Malo, Toulon",
  "Europe/Prague":
    "Plzeň, Olomouc, Hradec Králové, České Budějovice, Liberec, Ústí nad Labem, Břeclav, Český Krumlov",
  "Europe/Rome":
    "Padova, Salerno, Siena, La Spezia, Como, Trento, Modena, Reggio Emilia, Lecce, Livorno, Civitavecchia, Sorrento",
  "Europe/Stockholm":
    "Uppsala, Lund, Helsingborg, Södertälje, Gävle, Hallsberg, Alvesta, Trelleborg, Nynäshamn",
  "Europe/Vienna": "St. Pölten, Villach, Bregenz, Wels, Feldkirch",
  "Europe/Warsaw": "Gdynia, Sopot, Białystok, Toruń, Częstochowa, Zakopane, Opole, Przemyśl",
  "Europe/Zurich":
    "Basel, Bern, Lausanne, Luzern, Lucerne, Interlaken, Zermatt, Chur, Winterthur, St. Gallen, Montreux, Brig",
};

/** What addresses call countries, besides their English names. */
export const COUNTRY_NAMES: Record<string, string> = {
  AE: "UAE",
  AT: "Österreich, Autriche",
  BE: "België, Belgique, Belgien",
  BR: "Brasil, Brésil, Brasilien",
  CH: "Schweiz, Suisse, Svizzera, Suiza",
  CZ: "Czech Republic, Česko, Česká republika, Tschechien",
  DE: "Deutschland, Allemagne, Alemania, Alemanha, Germania, Duitsland, Tyskland",
  DK: "Danmark, Dänemark",
  ES: "España, Espagne, Spanien, Spagna, Espanha, Spanje",
  FI: "Suomi, Finnland",
  FR: "Frankreich, Francia, França, Frankrijk, Frankrike",
  GB: "UK, England, Scotland, Großbritannien, Royaume-Uni, Reino Unido, Regno Unito",
  GR: "Griechenland, Grèce, Grecia",
  IT: "Italia, Italien, Italie",
  JP: "Japon, Giappone, 日本",
  NL: "Netherlands, Nederland, Niederlande, Pays-Bas",
  NO: "Norge, Norwegen",
  PL: "Polska, Polen, Pologne",
  SE: "Sverige, Schweden, Suède",
  TR: "Türkiye, Türkei",
  US: "USA, États-Unis, Estados Unidos",
};

/** A state that is split is listed under both of its zones. */
export const US_STATES: Record<string, string> = {
  "America/New_York": "CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC TN VA VT WV",
  "America/Chicago": "AL AR FL IA IL IN KS KY LA MN MO MS ND NE OK SD TN TX WI",
  "America/Denver": "CO ID MT ND NE NM SD TX UT WY",
  "America/Phoenix": "AZ",
  "America/Los_Angeles": "CA ID NV OR WA",
  "America/Anchorage": "AK",
  "Pacific/Honolulu": "HI",
};
