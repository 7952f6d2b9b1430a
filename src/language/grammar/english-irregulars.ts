// English words that do not take the regular endings. Each item is a base, then its forms.

function list(text: string): string[][] {
    return text.split(',').map((item) => item.trim().split(' '));
}

/** Verbs with no past in -ed: goed is a slip. */
export const STRONG_VERBS = list(`
    arise arose arisen, awake awoke awoken, be am is are was were been being, bear bore borne born,
    beat beaten, become became, begin began begun, bend bent, bind bound, bite bit bitten, bleed bled,
    blow blew blown, break broke broken, breed bred, bring brought, build built, burst, buy bought, cast,
    catch caught, choose chose chosen, cling clung, come came, creep crept, cut, deal dealt, dig dug,
    do does did done, draw drew drawn, drink drank drunk, drive drove driven, eat ate eaten,
    fall fell fallen, feed fed, feel felt, fight fought, find found, flee fled, fling flung,
    fly flew flown, forbid forbade forbidden, forsake forsook forsaken, freeze froze frozen,
    get got gotten, forget forgot forgotten, give gave given, go went gone, grind ground,
    grow grew grown, have has had, hear heard, hide hid hidden, hit, hold held, hurt, keep kept,
    know knew known, lay laid, lead led, leave left, lend lent, let, lose lost, make made, mean meant,
    meet met, pay paid, put, read, ride rode ridden, rise rose risen, run ran, say said, see saw seen,
    seek sought, sell sold, send sent, set, shake shook shaken, shed, shoot shot, shrink shrank shrunk,
    shut, sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid, sling slung, slit,
    smite smote smitten, speak spoke spoken, spend spent, spin spun, split, spread, spring sprang sprung,
    stand stood, steal stole stolen, stick stuck, sting stung, stink stank stunk, stride strode stridden,
    strike struck stricken, swear swore sworn, sweep swept, swim swam swum, swing swung, take took taken,
    teach taught, tear tore torn, tell told, think thought, throw threw thrown, thrust,
    tread trod trodden, wear wore worn, weep wept, win won, wring wrung, write wrote written`);

/** Verbs that take -ed as well: dreamed and dreamt. */
export const MIXED_VERBS = list(`
    bid bade bidden, burn burnt, dive dove, dream dreamt, dwell dwelt, hang hung, hew hewn, kneel knelt,
    lean leant, leap leapt, learn learnt, lie lay lain, light lit, mow mown, prove proven, ring rang rung,
    saw sawn, sew sewn, shave shaven, shear shorn, shine shone, show shown, slay slew slain, smell smelt,
    sneak snuck, sow sown, speed sped, spell spelt, spill spilt, spit spat, spoil spoilt, strew strewn,
    string strung, strive strove striven, swell swollen, wake woke woken, weave wove woven, wind wound`);

/** Nouns with no plural in -s. They may close a compound: grandchildren, housewives. */
export const STRONG_NOUNS = list(`
    calf calves, child children, foot feet, goose geese, half halves, knife knives, leaf leaves,
    life lives, loaf loaves, louse lice, mouse mice, ox oxen, self selves, sheaf sheaves, shelf shelves,
    thief thieves, tooth teeth, wife wives, wolf wolves, woman women,
    echo echoes, hero heroes, potato potatoes, tomato tomatoes, torpedo torpedoes, veto vetoes`);

/** Nouns whose irregular plural no ending predicts. */
export const MIXED_NOUNS = list(`
    addendum addenda, alga algae, alumnus alumni, appendix appendices, axis axes, bacillus bacilli,
    bacterium bacteria, cactus cacti, corpus corpora, criterion criteria, curriculum curricula,
    datum data, dwarf dwarves, elf elves, erratum errata, focus foci, fungus fungi, genus genera,
    hoof hooves, index indices, locus loci, matrix matrices, maximum maxima, medium media,
    memorandum memoranda, millennium millennia, minimum minima, nucleus nuclei, ovum ova, penny pence,
    person people, phenomenon phenomena, quiz quizzes, radius radii, scarf scarves, spectrum spectra,
    stimulus stimuli, stratum strata, syllabus syllabi, vertex vertices, wharf wharves`);

export const COMPARISONS = list(`
    good better best, bad worse worst, far farther farthest further furthest,
    little less least, many more most, much more most, old elder eldest`);

export const CONTRACTIONS = list(`can can't cannot, will won't, shall shan't, be ain't, let let's,
    go gonna, want wanna, get gotta, give gimme, let lemme, know dunno`);
