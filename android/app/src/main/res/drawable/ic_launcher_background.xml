<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="#1c4d66" android:startColor="#2a86a5" />
</shape>
