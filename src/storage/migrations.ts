// The tables of the user's database, as the steps that build them.
//
// Times are epoch milliseconds and booleans are 0 or 1. A word is saved as its `WordKey` (lang and
// normalized), since entry ids change between dictionary builds, and with its headword, so that it
// can still be shown after it has left the dictionary.

const FORMAT_1 = `
    CREATE TABLE RecentSearch (
        id INTEGER PRIMARY KEY,
        query TEXT NOT NULL,
        lang TEXT NOT NULL CHECK (lang IN ('en', 'kn')),
        normalized TEXT NOT NULL,
        searchedAt INTEGER NOT NULL,
        UNIQUE (lang, normalized)
    );

    -- AUTOINCREMENT keeps a deleted row's id free, so that Undo can put the row back as it was.
    CREATE TABLE StudyItem (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        lang TEXT NOT NULL CHECK (lang IN ('en', 'kn')),
        normalized TEXT NOT NULL,
        headword TEXT NOT NULL,
        status TEXT NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'learning', 'known')),
        correctStreak INTEGER NOT NULL DEFAULT 0,
        addedAt INTEGER NOT NULL,
        lastQuizzedAt INTEGER,
        UNIQUE (lang, normalized)
    );
    CREATE INDEX StudyItemByDate ON StudyItem (addedAt);
    CREATE INDEX StudyItemByStatus ON StudyItem (status, addedAt);

    CREATE TABLE QuizSession (
        id INTEGER PRIMARY KEY,
        direction TEXT NOT NULL CHECK (direction IN ('en_kn', 'kn_en')),
        source TEXT NOT NULL CHECK (source IN ('plan', 'all')),
        length INTEGER NOT NULL,
        score INTEGER NOT NULL DEFAULT 0,
        state TEXT NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'completed', 'abandoned')),
        startedAt INTEGER NOT NULL,
        endedAt INTEGER
    );
    CREATE INDEX ActiveQuizSession ON QuizSession (state) WHERE state = 'active';

    -- lang, normalized and headword name the word that was asked about. options is a JSON array of
    -- the four options' WordKeys, and chosen is an index into it.
    CREATE TABLE QuizAnswer (
        sessionId INTEGER NOT NULL REFERENCES QuizSession (id),
        position INTEGER NOT NULL,
        lang TEXT NOT NULL CHECK (lang IN ('en', 'kn')),
        normalized TEXT NOT NULL,
        headword TEXT NOT NULL,
        options TEXT NOT NULL CHECK (json_array_length(options) = 4),
        chosen INTEGER CHECK (chosen BETWEEN 0 AND 3),
        correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
        PRIMARY KEY (sessionId, position)
    );

    -- searchText is the title and body, folded as the dictionary folds text. It is in the index, so
    -- that a search reads nothing else.
    CREATE TABLE Note (
        id TEXT PRIMARY KEY NOT NULL,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        title TEXT NOT NULL,
        searchText TEXT NOT NULL,
        body TEXT NOT NULL
    );
    CREATE INDEX NoteByDate ON Note (updatedAt, id, searchText);

    -- At most one row. With none, the user has never bought Pro.
    CREATE TABLE Entitlement (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        pro INTEGER NOT NULL CHECK (pro IN (0, 1)),
        orderId TEXT,
        purchasedAt INTEGER,
        verified INTEGER NOT NULL CHECK (verified IN (0, 1))
    );
`;

/** Step `n` takes a database from format `n` to `n + 1`. A released step never changes: add another. */
export const MIGRATIONS: readonly string[] = [FORMAT_1];
