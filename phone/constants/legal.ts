export type LegalText = 'privacy' | 'terms';

export const LEGAL_TEXTS: Record<LegalText, [heading: string, body: string][]> = {
    privacy: [
        [
            'Who holds your data',
            'Nas File Access has three parts: this app, the server that you sign in to, and a program on your storage device. You, or someone you chose, run the server. The makers of the software receive nothing, and the app has no advertising, analytics or tracking.',
        ],
        [
            'What the server keeps',
            'Your e-mail address, a one-way hash of your password, a hash and the last use of each sign-in, and which devices you have linked. For each device it keeps the name, model, firmware and when it was last online. It holds your network address in memory for a short time, to slow down password guessing.',
        ],
        [
            'What passes through the server',
            'Everything you browse, play, save or upload passes through the server, as do your passwords when you type them. It stores no files. The connections to it are encrypted when its address starts with https, but not from end to end: whoever controls the server can read what passes and reach your linked devices.',
        ],
        [
            'What your storage device keeps',
            'Your files, a hash of its admin password, and an index of names, dates and music tags, with thumbnails and temporary converted copies. Uploaded photos and videos are the originals, with any location stored in them. Every account that has linked the device can read, rename and delete all of its shared files.',
        ],
        [
            'What this phone keeps',
            'Your sign-in, your settings, recent lists and thumbnails, a cache of what you opened or played, the files that you saved, and a record of what has been backed up. Signing out erases the sign-in and leaves the rest for your return. Removing the app, or clearing the site data in a browser, erases the rest. The phone’s own system backup may hold a copy.',
        ],
        [
            'Permissions',
            'The app reads your photo library only to send what you pick, or the albums that you back up, to your own device. It never changes or deletes anything there. Notifications are optional, are made on the phone, and only report on backup. "Open in" gives a copy of a file to the app that you choose.',
        ],
        [
            'Removing your data',
            'Unlink a device on the Devices screen, and delete files in Files. The app cannot delete an account: ask whoever runs your server.',
        ],
    ],
    terms: [
        [
            'The service',
            'This software connects you to your own storage device through a server that you, or someone you chose, run. Its makers run no service for you. Whoever runs the server decides who may use it, and may add terms of their own.',
        ],
        [
            'Your account',
            'Keep your password and your device’s admin password to yourself: anyone with an account on the server, the device id and the admin password can reach all of its shared files. If you forget your password, whoever runs the server can reset it.',
        ],
        [
            'Your files',
            'Your files stay yours. Link only devices that you own or have been allowed to use, and store only what you have the right to store.',
        ],
        [
            'Deleting is final',
            'There is no trash. A file or folder that you delete in the app is removed from the device at once.',
        ],
        [
            'Backup',
            'The phone decides when apps may work in the background, so backup can be late. Check the Backup screen before you delete photos from your phone. Disks fail, so keep a second copy of what you cannot replace.',
        ],
        [
            'Mobile data',
            'Streaming, saving and uploading over mobile data count against your plan. The Wi-Fi only settings rely on what the phone reports about its connection.',
        ],
        [
            'No warranty',
            'The software is provided as it is. As far as the law allows, its makers give no warranty and are not liable for lost data, charges or other damage.',
        ],
    ],
};
