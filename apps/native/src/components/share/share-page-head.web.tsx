/** The URL holds the link's token, so it must reach neither a search index nor another site. */
export function SharePageHead() {
  return (
    <>
      <meta name="robots" content="noindex" />
      <meta name="referrer" content="no-referrer" />
    </>
  );
}
