<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build reaches Metro and the demo on the developer's computer. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
