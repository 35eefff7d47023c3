/** The web app has no Apple button, so its first download does without the libraries behind one. */
export async function askApple(): Promise<undefined> {
  throw new Error('Sign in with Apple needs an iPhone.');
}
