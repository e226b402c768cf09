import type { ReactElement } from 'react';
import { DEFAULT_FAKE_SETTINGS } from '../../fakes/fake-settings';

const SAMPLE_SENTENCES = {
  Concrete: DEFAULT_FAKE_SETTINGS.sentence,
  Delivery: 'doviezli 8 paliet tehál a 40 vriec cementu, poobede sme murovali priečky',
  Pauses: 'ráno sme liali betón … 3 kubíky … žeriav tu bol celý deň',
};

export function SentenceField({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactElement {
  return (
    <>
      <div className="chip-row">
        {Object.entries(SAMPLE_SENTENCES).map(([name, sentence]) => (
          <button key={name} aria-pressed={sentence === value} onClick={() => onChange(sentence)}>
            {name}
          </button>
        ))}
      </div>
      <textarea
        aria-label="Sentence to dictate"
        spellCheck={false}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
      <p className="hint">Type any text. “...” is a pause.</p>
    </>
  );
}
