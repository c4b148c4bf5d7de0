import { PALETTES } from '@/constants/colors';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DEV_CONTROLS, type DevControl } from '../devControls';
import { devState } from '../devState';

const colors = PALETTES.light;
const GROUPS = [...new Set(DEV_CONTROLS.map((control) => control.group))];

/** The app in a phone-sized frame, with the dev controls beside it. */
export function DevControlsPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const state = useStore(devState);

  async function runControl(control: DevControl): Promise<void> {
    const frameWindow = frameRef.current?.contentWindow?.window;
    if (!frameWindow) return;
    await control.run(frameWindow.devApi);
    await devState.persist.rehydrate();
    if (control.needsReload) frameWindow.location.reload();
  }

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="まめ韓" src={window.location.href} style={styles.frame} />
      <aside style={styles.panel}>
        <h2>Dev controls</h2>
        <p>
          The app’s date is {state.dayOffset} days ahead. Sample progress replaces the stored data.
        </p>
        {GROUPS.map((group) => (
          <section key={group}>
            <h4 style={styles.groupTitle}>{group}</h4>
            {DEV_CONTROLS.filter((control) => control.group === group).map((control) => (
              <button
                key={control.label}
                aria-pressed={control.isOn?.(state)}
                onClick={() => runControl(control)}
                style={{ ...styles.button, ...(control.isOn?.(state) && styles.activeButton) }}
              >
                {control.label}
              </button>
            ))}
          </section>
        ))}
      </aside>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    background: colors.border,
  },
  frame: { width: 390, height: 844, maxHeight: '96vh', border: 0, borderRadius: 32 },
  panel: { width: 300, font: '14px system-ui, sans-serif', color: colors.text },
  groupTitle: { margin: '16px 0 4px' },
  button: {
    margin: '4px 6px 0 0',
    padding: '8px 12px',
    border: 0,
    borderRadius: 10,
    cursor: 'pointer',
    color: colors.primaryText,
    background: colors.surface,
  },
  activeButton: { color: colors.onPrimary, background: colors.primary },
} satisfies Record<string, CSSProperties>;
