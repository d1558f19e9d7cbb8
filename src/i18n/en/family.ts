export const family = {
  wait: {
    message: 'Your parent enters the code from our email in their own Topoff. Then you can log.',
    sent: 'Sent {{ago}} to',
    notSent: 'No code is waiting yet. Send one to',
    send: 'Send email',
    resend: 'Send again',
    mailed: 'Email sent',
    change: 'Change email',
    add: "Add a parent's email",
    addressTitle: 'Where should we send it?',
    address: "Parent's email",
    addressHint: 'Codes sent to another address will stop working.',
    erases: 'If no parent says yes by {{date}}, this account is erased.',
    kept: "Everything you've logged is still here.",
    restart: 'Delete and start again',
  },
} as const;
