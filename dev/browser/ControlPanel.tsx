import { recordActivity, useActivityStore, useControlStore } from '../controls';
import { actionDefinitions, controlDefinitions } from '../controls/registry';

async function runAction({ label, run }: (typeof actionDefinitions)[number]) {
  try {
    await run();
  } catch (error) {
    recordActivity({ kind: `${label} failed`, text: String(error) });
  }
}

/** The panel beside the phone frame: the fakes' switches, actions and activity log. */
export function ControlPanel() {
  const values = useControlStore();
  const { activities } = useActivityStore();
  return (
    <>
      <section>
        <h2>Actions</h2>
        {actionDefinitions.map(action => (
          <button key={action.label} onClick={() => runAction(action)}>
            {action.label}
          </button>
        ))}
        <h2>Stand-ins</h2>
        {controlDefinitions.map(({ label, options }) => (
          <label key={label}>
            {label}
            <select
              value={values[label] ?? options[0]}
              onChange={event => useControlStore.setState({ [label]: event.target.value })}
            >
              {options.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
      </section>
      <section>
        <h2>Activity</h2>
        {activities.length === 0 && <p>Notifications, shared text and saved images appear here.</p>}
        <ol>
          {activities
            .map(({ kind, text, imageUri, onPress }, index) => (
              <li key={index}>
                <strong>{kind}</strong>
                <p>{text}</p>
                {imageUri && <img alt={kind} src={imageUri} />}
                {onPress && <button onClick={onPress}>Open</button>}
              </li>
            ))
            .reverse()}
        </ol>
      </section>
    </>
  );
}
