// A word of the plan with its status. A swipe deletes it, as does its button.

import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useDatabase } from '@/context/database';
import type { StudyItem, WithEntry } from '@/models/study';
import { removeWord } from '@/stores/study-plan';
import { openEntry } from '@/utils/open-entry';

import { SavedWordCard } from './SavedWordCard';

const SWIPE_TO_DELETE = 96;

function renderBin(): ReactElement {
    return (
        <View className="flex-1 flex-row items-center justify-between rounded-card bg-dangertint px-4">
            <Icon name="trash" color="danger" />
            <Icon name="trash" color="danger" />
        </View>
    );
}

export function PlanRow({ item }: { item: WithEntry<StudyItem> }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const row = useRef<SwipeableMethods>(null);
    // In a browser, the end of a drag is also a click on the card.
    const wasDragged = useRef(false);

    function startTouch(): boolean {
        wasDragged.current = false;
        return false;
    }

    function open(): void {
        if (!wasDragged.current) {
            openEntry(item);
        }
        wasDragged.current = false;
    }

    async function remove(): Promise<void> {
        if (!(await removeWord(db, item))) {
            row.current?.close();
        }
    }

    return (
        <View className="px-4 pb-2.5" testID="plan-row" onStartShouldSetResponderCapture={startTouch}>
            <Swipeable
                ref={row}
                leftThreshold={SWIPE_TO_DELETE}
                rightThreshold={SWIPE_TO_DELETE}
                renderLeftActions={renderBin}
                renderRightActions={renderBin}
                onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
                onSwipeableWillOpen={remove}
            >
                <SavedWordCard
                    word={item}
                    onOpen={open}
                    tag={t(`study.status.${item.status}`)}
                    trailing={
                        <IconButton
                            icon="trash-outline"
                            label={t('study.deleteWord', { word: item.headword })}
                            onPress={remove}
                        />
                    }
                />
            </Swipeable>
        </View>
    );
}
