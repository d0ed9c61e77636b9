<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pilates Instructor</title>
    <link rel="icon" href="/icon-192.png" />
    <!-- Finding this, the rich text editor adds no inline style, which the content security policy would refuse. -->
    <style data-tiptap-style></style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/web/main.tsx"></script>
  </body>
</html>
