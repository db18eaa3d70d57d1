/** Suggested while the user types a brand. */
export const WELL_KNOWN_BRANDS = `
  Fender, Gibson, Martin, Taylor, Yamaha, Ibanez, PRS, Epiphone, Squier, Gretsch,
  Rickenbacker, Music Man, ESP, Jackson, Charvel, Schecter, G&L, Guild, Höfner, Danelectro,
  Duesenberg, Eastman, Godin, Seagull, Takamine, Ovation, Collings, Larrivée, Lowden, Córdoba,
  Suhr, Strandberg, Reverend, Harley Benton, Cort, Sire, Warwick, Spector, Lakland, Sadowsky,
  Kala, Kamaka, Deering, National, Stentor,
  Marshall, Vox, Orange, Mesa/Boogie, Ampeg, Peavey, Blackstar, Friedman, Hiwatt, Laney,
  Hughes & Kettner, Supro, Two-Rock, Aguilar, Markbass, Gallien-Krueger, Darkglass, Kemper,
  Boss, MXR, Electro-Harmonix, Strymon, TC Electronic, Dunlop, Line 6, Eventide, JHS, Keeley,
  EarthQuaker Devices, Walrus Audio, Chase Bliss, Wampler, Fractal Audio, Neural DSP, Zoom,
  Roland, Korg, Nord, Moog, Sequential, Oberheim, Arturia, Novation, Akai, Elektron, Casio,
  Kawai, Steinway & Sons, Hammond, Rhodes, Wurlitzer, Native Instruments, Teenage Engineering,
  Ludwig, Pearl, Tama, DW, Sonor, Mapex, Zildjian, Sabian, Paiste, Meinl, Alesis,
  Selmer, Yanagisawa, Bach, Conn, King, Getzen, Buffet Crampon, Jupiter, Hohner,
  Shure, Neumann, Sennheiser, AKG, Audio-Technica, RØDE, Beyerdynamic, Electro-Voice,
  Focusrite, Universal Audio, RME, SSL, Neve, PreSonus, Behringer, Mackie, Allen & Heath,
  Genelec, Adam Audio, KRK, JBL, Tascam`
  .split(',')
  .map(name => name.trim());
