<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. An include rule excludes every other file, so the bearer token, the
    cached account and the WebView's cookies stay on the device.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="strumleaf.db" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="strumleaf.db" />
    </device-transfer>
</data-extraction-rules>
