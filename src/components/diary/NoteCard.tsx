// A note in the list: its title, and two lines of its body.

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { defaultTitle, previewOf } from '@/language/note-text';
import type { NoteSummary } from '@/models/note';

interface NoteCardProps extends NoteSummary {
    onOpen: (id: string) => void;
}

export function NoteCard({ id, title, body, onOpen }: NoteCardProps): ReactElement {
    const preview = previewOf(body);
    return (
        <Card onPress={() => onOpen(id)}>
            <AppText testID="note-title" size="word" face="bold" numberOfLines={1}>
                {title.trim() || defaultTitle(body)}
            </AppText>
            {preview ? (
                <AppText tone="quiet" numberOfLines={2}>
                    {preview}
                </AppText>
            ) : null}
        </Card>
    );
}
