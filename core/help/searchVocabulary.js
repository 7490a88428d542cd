// How drivers' words map onto the pages' words. Both go through these lists.

export const STOP_WORDS =
  `a about after also am an and any are as at be been but by can could did do does
  for from get gets getting got had has have hello hi how i if im in into is it its ive just keeps me my
  of on or please so thanks that the their then there this to want was way we were what whats when where
  which why will with would you your`.split(/\s+/);

export const NEGATIONS =
  `no not none nothing never without cant cannot couldnt wont doesnt dont didnt
  isnt arent wasnt unable`.split(/\s+/);

/** Spellings of several words that name one thing. */
export const COMPOUNDS = [
  [/\bwi-? ?fi\b/g, "wifi"],
  [/\bblue-? ?tooth\b/g, "bluetooth"],
  [/\bgo-? ?pro\b/g, "gopro"],
  [/\brace (box|chrono|capture)\b/g, "race$1"],
  [/\bobd-? ?(2|ii)\b/g, "obd"],
  [/\belm[ -]327\b/g, "elm327"],
  [/\bu-blox\b/g, "ublox"],
  [/\be-mail/g, "email"],
  [/\bkm ?\/ ?h\b/g, "kph"],
  [/\bg-? ?forces?\b/g, "gforce"],
  [/\b(log|sign)(g?ed|g?ing|s)?( me)?[ -]?(out|off)\b/g, "signout"],
  [/\b(log|sign)(g?ed|g?ing)?[ -]?in(to)?\b/g, "signin"],
  [/\bsign(ed|ing)?[ -]?up\b/g, "signup"],
  [/\bback(ed|ing|s)?[ -]up\b/g, "backup"],
  [/\b(shuts?[ -]down|force[ -]closed?)\b/g, "shutdown"],
  [/\bset(ting)?[ -]up\b/g, "setup"],
  [/\blap(time|timer)/g, "lap $1"],
];

/** Each line is one idea. A word also matches as itself, which counts for more. */
export const SYNONYMS = `
  sound audio voice speech speak spoken talk hear announce announcement callout
  headphones earphones earbuds earpiece airpods headset intercom speaker
  quiet loud louder volume mute silent silence
  kph kmh kmph mph kilometres kilometers miles metric imperial units
  crash shutdown quit killed freeze froze frozen hang
  gps gnss satellite
  accurate accuracy inaccurate precise precision
  delete erase remove wipe rid clear deactivate
  missing missed lost gone disappeared vanished
  recover restore undelete
  track circuit venue course racetrack raceway
  car vehicle kart bike motorcycle motorbike
  video film footage movie clip
  picture photo screenshot image
  dongle adapter adaptor
  pair connect
  disconnect drop dropout
  cellular cell lte 3g 4g 5g roaming
  cap limit allowance quota
  friend teammate buddy mate
  signup register
  password passcode
  forgot forgotten forget
  handle username nickname
  compare comparison versus vs
  analyse analyze analysis
  graph chart plot trace
  maths math formula expression equation
  optimal theoretical ideal
  best fastest pb
  sector split segment
  corner bend
  hot heat overheat
  battery charge charging
  windscreen windshield
  mount holder cradle
  dark night theme appearance
  edit change modify adjust
  create add
  choose select pick
  fail error problem issue trouble
  stuck pending waiting
  stream streaming broadcast livestream
  sync synchronise synchronize align
  spreadsheet excel
  answer reply response
  support helpdesk
  permission allow denied
  tyre tire
  reverse backwards
  revs rpm
  temperature temp
  alarm alert
  practise practice
  phone iphone smartphone
  beep tone chime
  colour color`
  .trim()
  .split("\n")
  .map((line) => line.trim().split(" "));
