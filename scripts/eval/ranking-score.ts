// Counts where the right answer stood in lists of suggestions.

import { percent } from '../support/figures';

export class RankingScore {
    cases = 0;
    private first = 0;
    private inFive = 0;

    add(suggested: string[], right: string): void {
        const place = suggested.slice(0, 5).indexOf(right);
        this.cases++;
        this.first += Number(place === 0);
        this.inFive += Number(place >= 0);
    }

    get top1(): number {
        return this.first / this.cases;
    }

    get top5(): number {
        return this.inFive / this.cases;
    }

    /** The target, in per cent, of a `Figure`. */
    against(top1: number, top5: number): { text: string; met: boolean } {
        return { text: `${top1}% / ${top5}%`, met: this.top1 >= top1 / 100 && this.top5 >= top5 / 100 };
    }

    toString(): string {
        return `${percent(this.top1)} / ${percent(this.top5)}`;
    }
}
