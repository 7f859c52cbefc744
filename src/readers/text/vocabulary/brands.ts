/** Kinds of train, as they are printed before a number. */
export const TRAIN_KINDS =
  "ICE, IC, EC, ECE, EN, NJ, RJ, RJX, RE, RB, IRE, IR, REX, MEX, FLX, WB, ICD, ICL, TGV, TGV INOUI, INOUI, OUIGO, TER, Lyria, Intercités, Intercity, Eurocity, Railjet, Nightjet, Eurostar, ES, EST, Thalys, AVE, Avlo, Alvia, Avant, Euromed, MD, Iryo, FR, Frecciarossa, Frecciargento, Frecciabianca, Italo, Regionale, Regionale Veloce, RV, AP, Alfa Pendular, Pendolino, SC, Ex, Os, Sp, R, S, EIP, EIC, TLK, Acela, Regional, KTX, SRT, X 2000, Snälltåget, TGV Lyria, ICN, CJX, THA, Nozomi, Hikari, Kodama, Sakura, Mizuho, Hayabusa, Kagayaki, のぞみ, ひかり, こだま, さくら, みずほ, はやぶさ, やまびこ, かがやき, はくたか, こまち, つばさ, とき, あずさ";

/** Bookings often name the company and never say "train" or "hotel". */
export const BRANDS = {
  hotel:
    "Airbnb, Vrbo, Hilton, Hampton, DoubleTree, Marriott, Courtyard, Sheraton, Westin, Hyatt, InterContinental, Crowne Plaza, Radisson, ibis, Novotel, Mercure, Sofitel, Best Western, Scandic, Travelodge, Meliá, citizenM",
  car: "Hertz, Europcar, Sixt, Alamo, Thrifty, Goldcar",
  train:
    "Amtrak, Brightline, VIA Rail, Trainline, LNER, GWR, Avanti West Coast, ScotRail, CrossCountry, Eurostar, SNCF, TGV, OUIGO, Deutsche Bahn, FlixTrain, ÖBB, Westbahn, SBB, CFF, Trenitalia, Frecciarossa, Italo, Renfe, Iryo, SNCB, NMBS, NS, Intercity, Sprinter, SJ, DSB, VR, RegioJet, Leo Express, PKP, Polregio, Shinkansen, JR, IRCTC, Korail, Trenord, Heathrow Express, Gatwick Express, Stansted Express, Arlanda Express, Flytoget, Vy, MTRX, Öresundståg, Mälartåg, MÁV, Koleo, Thameslink, TransPennine, Caledonian Sleeper, European Sleeper",
  bus: "FlixBus, Greyhound, Megabus, National Express, BlaBlaCar Bus, Eurolines, ALSA, Rede Expressos, Itabus, Lux Express, OnniBus, Citylink, Peter Pan, Ecolines, Swebus, Nettbuss, Ouibus, BoltBus, PolskiBus, ClickBus, redBus",
  ferry:
    "DFDS, Stena Line, Tallink, Silja, Viking Line, Color Line, Fjord Line, Finnlines, Scandlines, TT-Line, Eckerö Line, Baleària, Grimaldi, Moby, Tirrenia, GNV, Jadrolinija, Seajets",
};
