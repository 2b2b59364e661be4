import EntitlementRecheck from '../features/subscription/components/EntitlementRecheck';

/** Components that render nothing and run effects whichever screen is open. */
export default function BackgroundTasks() {
  return (
    <>
      <EntitlementRecheck />
    </>
  );
}
