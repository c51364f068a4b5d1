export default {
  signIn: {
    tagline: "Plan every shot. Count every take.\nKeep the whole crew on the same frame.",
    email: "E-mail",
    invalidEmail: "Enter an e-mail address, like lena@example.com.",
    sendCode: "Send me a code",
    or: "or",
    apple: "Sign in with Apple",
    appleFailed: "Signing in with Apple didn’t work. Try again, or use your e-mail.",
    footnote: "No password. We e-mail you a 6-digit code.",
  },
  code: {
    title: "Check your e-mail",
    message: "Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.",
    label: "6-digit code",
    verify: "Sign in",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}}s",
    resent: "New code sent",
  },
  name: {
    title: "What’s your name?",
    message: "Your crew sees it on comments, and types it to mention you.",
    label: "Your name",
    required: "Enter your name.",
    saved: "Name saved",
    switchAccount: "Use another account",
  },
  language: {
    title: "App language",
    system: "System",
  },
  signOut: {
    action: "Sign out",
    pendingTitle: "Sign out and lose changes?",
    pendingMessage_one:
      "{{count}} change has not synced yet. Signing out deletes it from this device.",
    pendingMessage_other:
      "{{count}} changes have not synced yet. Signing out deletes them from this device.",
  },
  title: "Account",
  offline: "Connect to the internet to change your account.",
  delete: {
    action: "Delete account",
    hint: "Projects you own are deleted with it. Your comments in other projects stay, without your name.",
    confirmTitle: "Delete your account?",
    confirmProjects: "These projects are deleted too, for the whole crew:",
    confirmMessage:
      "This cannot be undone. If you have a subscription, cancel it where you bought it.",
    done: "Account deleted",
  },
};
