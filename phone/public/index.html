<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <!-- Keeps the empty page, scroll bars and filled-in fields dark in dark mode. -->
        <meta name="color-scheme" content="light dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* A long press opens the app's menu, and not the browser's. */
            [role='button'] {
                -webkit-touch-callout: none;
                -webkit-user-select: none;
                user-select: none;
            }
        </style>
    </head>
    <body>
        <noscript>Nas File Access needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
